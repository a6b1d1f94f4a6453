label: European size
picker: stepper
default: '40'
items:
  '20':
    target: venti
    english: twenty
  '21':
    target: ventuno
    english: twenty-one
  '22':
    target: ventidue
    english: twenty-two
  '23':
    target: ventitré
    english: twenty-three
  '24':
    target: ventiquattro
    english: twenty-four
  '25':
    target: venticinque
    english: twenty-five
  '26':
    target: ventisei
    english: twenty-six
  '27':
    target: ventisette
    english: twenty-seven
  '28':
    target: ventotto
    english: twenty-eight
  '29':
    target: ventinove
    english: twenty-nine
  '30':
    target: trenta
    english: thirty
  '31':
    target: trentuno
    english: thirty-one
  '32':
    target: trentadue
    english: thirty-two
  '33':
    target: trentatré
    english: thirty-three
  '34':
    target: trentaquattro
    english: thirty-four
  '35':
    target: trentacinque
    english: thirty-five
  '36':
    target: trentasei
    english: thirty-six
  '37':
    target: trentasette
    english: thirty-seven
  '38':
    target: trentotto
    english: thirty-eight
  '39':
    target: trentanove
    english: thirty-nine
  '40':
    target: quaranta
    english: forty
  '41':
    target: quarantuno
    english: forty-one
  '42':
    target: quarantadue
    english: forty-two
  '43':
    target: quarantatré
    english: forty-three
  '44':
    target: quarantaquattro
    english: forty-four
  '45':
    target: quarantacinque
    english: forty-five
  '46':
    target: quarantasei
    english: forty-six
  '47':
    target: quarantasette
    english: forty-seven
  '48':
    target: quarantotto
    english: forty-eight
  '49':
    target: quarantanove
    english: forty-nine
