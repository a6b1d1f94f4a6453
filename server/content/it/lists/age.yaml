label: Age
picker: stepper
default: '30'
items:
  '16':
    target: sedici anni
    english: sixteen
  '17':
    target: diciassette anni
    english: seventeen
  '18':
    target: diciotto anni
    english: eighteen
  '19':
    target: diciannove anni
    english: nineteen
  '20':
    target: vent’anni
    english: twenty
  '21':
    target: ventun anni
    english: twenty-one
  '22':
    target: ventidue anni
    english: twenty-two
  '23':
    target: ventitré anni
    english: twenty-three
  '24':
    target: ventiquattro anni
    english: twenty-four
  '25':
    target: venticinque anni
    english: twenty-five
  '26':
    target: ventisei anni
    english: twenty-six
  '27':
    target: ventisette anni
    english: twenty-seven
  '28':
    target: ventotto anni
    english: twenty-eight
  '29':
    target: ventinove anni
    english: twenty-nine
  '30':
    target: trent’anni
    english: thirty
  '31':
    target: trentun anni
    english: thirty-one
  '32':
    target: trentadue anni
    english: thirty-two
  '33':
    target: trentatré anni
    english: thirty-three
  '34':
    target: trentaquattro anni
    english: thirty-four
  '35':
    target: trentacinque anni
    english: thirty-five
  '36':
    target: trentasei anni
    english: thirty-six
  '37':
    target: trentasette anni
    english: thirty-seven
  '38':
    target: trentotto anni
    english: thirty-eight
  '39':
    target: trentanove anni
    english: thirty-nine
  '40':
    target: quarant’anni
    english: forty
  '41':
    target: quarantun anni
    english: forty-one
  '42':
    target: quarantadue anni
    english: forty-two
  '43':
    target: quarantatré anni
    english: forty-three
  '44':
    target: quarantaquattro anni
    english: forty-four
  '45':
    target: quarantacinque anni
    english: forty-five
  '46':
    target: quarantasei anni
    english: forty-six
  '47':
    target: quarantasette anni
    english: forty-seven
  '48':
    target: quarantotto anni
    english: forty-eight
  '49':
    target: quarantanove anni
    english: forty-nine
  '50':
    target: cinquant’anni
    english: fifty
  '51':
    target: cinquantun anni
    english: fifty-one
  '52':
    target: cinquantadue anni
    english: fifty-two
  '53':
    target: cinquantatré anni
    english: fifty-three
  '54':
    target: cinquantaquattro anni
    english: fifty-four
  '55':
    target: cinquantacinque anni
    english: fifty-five
  '56':
    target: cinquantasei anni
    english: fifty-six
  '57':
    target: cinquantasette anni
    english: fifty-seven
  '58':
    target: cinquantotto anni
    english: fifty-eight
  '59':
    target: cinquantanove anni
    english: fifty-nine
  '60':
    target: sessant’anni
    english: sixty
  '61':
    target: sessantun anni
    english: sixty-one
  '62':
    target: sessantadue anni
    english: sixty-two
  '63':
    target: sessantatré anni
    english: sixty-three
  '64':
    target: sessantaquattro anni
    english: sixty-four
  '65':
    target: sessantacinque anni
    english: sixty-five
  '66':
    target: sessantasei anni
    english: sixty-six
  '67':
    target: sessantasette anni
    english: sixty-seven
  '68':
    target: sessantotto anni
    english: sixty-eight
  '69':
    target: sessantanove anni
    english: sixty-nine
  '70':
    target: settant’anni
    english: seventy
  '71':
    target: settantun anni
    english: seventy-one
  '72':
    target: settantadue anni
    english: seventy-two
  '73':
    target: settantatré anni
    english: seventy-three
  '74':
    target: settantaquattro anni
    english: seventy-four
  '75':
    target: settantacinque anni
    english: seventy-five
  '76':
    target: settantasei anni
    english: seventy-six
  '77':
    target: settantasette anni
    english: seventy-seven
  '78':
    target: settantotto anni
    english: seventy-eight
  '79':
    target: settantanove anni
    english: seventy-nine
  '80':
    target: ottant’anni
    english: eighty
  '81':
    target: ottantun anni
    english: eighty-one
  '82':
    target: ottantadue anni
    english: eighty-two
  '83':
    target: ottantatré anni
    english: eighty-three
  '84':
    target: ottantaquattro anni
    english: eighty-four
  '85':
    target: ottantacinque anni
    english: eighty-five
  '86':
    target: ottantasei anni
    english: eighty-six
  '87':
    target: ottantasette anni
    english: eighty-seven
  '88':
    target: ottantotto anni
    english: eighty-eight
  '89':
    target: ottantanove anni
    english: eighty-nine
  '90':
    target: novant’anni
    english: ninety
  '91':
    target: novantun anni
    english: ninety-one
  '92':
    target: novantadue anni
    english: ninety-two
  '93':
    target: novantatré anni
    english: ninety-three
  '94':
    target: novantaquattro anni
    english: ninety-four
  '95':
    target: novantacinque anni
    english: ninety-five
  '96':
    target: novantasei anni
    english: ninety-six
  '97':
    target: novantasette anni
    english: ninety-seven
  '98':
    target: novantotto anni
    english: ninety-eight
  '99':
    target: novantanove anni
    english: ninety-nine
