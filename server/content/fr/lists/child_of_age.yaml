label: Age
picker: stepper
default: '3'
items:
  '1':
    target: d’un an
    pronunciation: dan nahn
    english: aged 1
  '2':
    target: de deux ans
    pronunciation: duh duh zahn
    english: aged 2
  '3':
    target: de trois ans
    pronunciation: duh trwah zahn
    english: aged 3
  '4':
    target: de quatre ans
    pronunciation: duh kahtr ahn
    english: aged 4
  '5':
    target: de cinq ans
    pronunciation: duh sank ahn
    english: aged 5
  '6':
    target: de six ans
    pronunciation: duh see zahn
    english: aged 6
  '7':
    target: de sept ans
    pronunciation: duh seht ahn
    english: aged 7
  '8':
    target: de huit ans
    pronunciation: duh weet ahn
    english: aged 8
  '9':
    target: de neuf ans
    pronunciation: duh nuh vahn
    english: aged 9
  '10':
    target: de dix ans
    pronunciation: duh dee zahn
    english: aged 10
  '11':
    target: de onze ans
    pronunciation: duh ohnz ahn
    english: aged 11
  '12':
    target: de douze ans
    pronunciation: duh dooz ahn
    english: aged 12
  '13':
    target: de treize ans
    pronunciation: duh trehz ahn
    english: aged 13
  '14':
    target: de quatorze ans
    pronunciation: duh kah-torz ahn
    english: aged 14
  '15':
    target: de quinze ans
    pronunciation: duh kanz ahn
    english: aged 15
  '16':
    target: de seize ans
    pronunciation: duh sehz ahn
    english: aged 16
  '17':
    target: de dix-sept ans
    pronunciation: duh dee-seht ahn
    english: aged 17
