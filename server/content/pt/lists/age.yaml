label: Age
picker: stepper
default: '30'
items:
  '16':
    target: dezasseis anos
    english: sixteen
  '17':
    target: dezassete anos
    english: seventeen
  '18':
    target: dezoito anos
    english: eighteen
  '19':
    target: dezanove anos
    english: nineteen
  '20':
    target: vinte anos
    english: twenty
  '21':
    target: vinte e um anos
    english: twenty-one
  '22':
    target: vinte e dois anos
    english: twenty-two
  '23':
    target: vinte e três anos
    english: twenty-three
  '24':
    target: vinte e quatro anos
    english: twenty-four
  '25':
    target: vinte e cinco anos
    english: twenty-five
  '26':
    target: vinte e seis anos
    english: twenty-six
  '27':
    target: vinte e sete anos
    english: twenty-seven
  '28':
    target: vinte e oito anos
    english: twenty-eight
  '29':
    target: vinte e nove anos
    english: twenty-nine
  '30':
    target: trinta anos
    english: thirty
  '31':
    target: trinta e um anos
    english: thirty-one
  '32':
    target: trinta e dois anos
    english: thirty-two
  '33':
    target: trinta e três anos
    english: thirty-three
  '34':
    target: trinta e quatro anos
    english: thirty-four
  '35':
    target: trinta e cinco anos
    english: thirty-five
  '36':
    target: trinta e seis anos
    english: thirty-six
  '37':
    target: trinta e sete anos
    english: thirty-seven
  '38':
    target: trinta e oito anos
    english: thirty-eight
  '39':
    target: trinta e nove anos
    english: thirty-nine
  '40':
    target: quarenta anos
    english: forty
  '41':
    target: quarenta e um anos
    english: forty-one
  '42':
    target: quarenta e dois anos
    english: forty-two
  '43':
    target: quarenta e três anos
    english: forty-three
  '44':
    target: quarenta e quatro anos
    english: forty-four
  '45':
    target: quarenta e cinco anos
    english: forty-five
  '46':
    target: quarenta e seis anos
    english: forty-six
  '47':
    target: quarenta e sete anos
    english: forty-seven
  '48':
    target: quarenta e oito anos
    english: forty-eight
  '49':
    target: quarenta e nove anos
    english: forty-nine
  '50':
    target: cinquenta anos
    english: fifty
  '51':
    target: cinquenta e um anos
    english: fifty-one
  '52':
    target: cinquenta e dois anos
    english: fifty-two
  '53':
    target: cinquenta e três anos
    english: fifty-three
  '54':
    target: cinquenta e quatro anos
    english: fifty-four
  '55':
    target: cinquenta e cinco anos
    english: fifty-five
  '56':
    target: cinquenta e seis anos
    english: fifty-six
  '57':
    target: cinquenta e sete anos
    english: fifty-seven
  '58':
    target: cinquenta e oito anos
    english: fifty-eight
  '59':
    target: cinquenta e nove anos
    english: fifty-nine
  '60':
    target: sessenta anos
    english: sixty
  '61':
    target: sessenta e um anos
    english: sixty-one
  '62':
    target: sessenta e dois anos
    english: sixty-two
  '63':
    target: sessenta e três anos
    english: sixty-three
  '64':
    target: sessenta e quatro anos
    english: sixty-four
  '65':
    target: sessenta e cinco anos
    english: sixty-five
  '66':
    target: sessenta e seis anos
    english: sixty-six
  '67':
    target: sessenta e sete anos
    english: sixty-seven
  '68':
    target: sessenta e oito anos
    english: sixty-eight
  '69':
    target: sessenta e nove anos
    english: sixty-nine
  '70':
    target: setenta anos
    english: seventy
  '71':
    target: setenta e um anos
    english: seventy-one
  '72':
    target: setenta e dois anos
    english: seventy-two
  '73':
    target: setenta e três anos
    english: seventy-three
  '74':
    target: setenta e quatro anos
    english: seventy-four
  '75':
    target: setenta e cinco anos
    english: seventy-five
  '76':
    target: setenta e seis anos
    english: seventy-six
  '77':
    target: setenta e sete anos
    english: seventy-seven
  '78':
    target: setenta e oito anos
    english: seventy-eight
  '79':
    target: setenta e nove anos
    english: seventy-nine
  '80':
    target: oitenta anos
    english: eighty
  '81':
    target: oitenta e um anos
    english: eighty-one
  '82':
    target: oitenta e dois anos
    english: eighty-two
  '83':
    target: oitenta e três anos
    english: eighty-three
  '84':
    target: oitenta e quatro anos
    english: eighty-four
  '85':
    target: oitenta e cinco anos
    english: eighty-five
  '86':
    target: oitenta e seis anos
    english: eighty-six
  '87':
    target: oitenta e sete anos
    english: eighty-seven
  '88':
    target: oitenta e oito anos
    english: eighty-eight
  '89':
    target: oitenta e nove anos
    english: eighty-nine
  '90':
    target: noventa anos
    english: ninety
  '91':
    target: noventa e um anos
    english: ninety-one
  '92':
    target: noventa e dois anos
    english: ninety-two
  '93':
    target: noventa e três anos
    english: ninety-three
  '94':
    target: noventa e quatro anos
    english: ninety-four
  '95':
    target: noventa e cinco anos
    english: ninety-five
  '96':
    target: noventa e seis anos
    english: ninety-six
  '97':
    target: noventa e sete anos
    english: ninety-seven
  '98':
    target: noventa e oito anos
    english: ninety-eight
  '99':
    target: noventa e nove anos
    english: ninety-nine
