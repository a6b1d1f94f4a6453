label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: quattro settimane
    english: four weeks
  '5':
    target: cinque settimane
    english: five weeks
  '6':
    target: sei settimane
    english: six weeks
  '7':
    target: sette settimane
    english: seven weeks
  '8':
    target: otto settimane
    english: eight weeks
  '9':
    target: nove settimane
    english: nine weeks
  '10':
    target: dieci settimane
    english: ten weeks
  '11':
    target: undici settimane
    english: eleven weeks
  '12':
    target: dodici settimane
    english: twelve weeks
  '13':
    target: tredici settimane
    english: thirteen weeks
  '14':
    target: quattordici settimane
    english: fourteen weeks
  '15':
    target: quindici settimane
    english: fifteen weeks
  '16':
    target: sedici settimane
    english: sixteen weeks
  '17':
    target: diciassette settimane
    english: seventeen weeks
  '18':
    target: diciotto settimane
    english: eighteen weeks
  '19':
    target: diciannove settimane
    english: nineteen weeks
  '20':
    target: venti settimane
    english: twenty weeks
  '21':
    target: ventuno settimane
    english: twenty-one weeks
  '22':
    target: ventidue settimane
    english: twenty-two weeks
  '23':
    target: ventitré settimane
    english: twenty-three weeks
  '24':
    target: ventiquattro settimane
    english: twenty-four weeks
  '25':
    target: venticinque settimane
    english: twenty-five weeks
  '26':
    target: ventisei settimane
    english: twenty-six weeks
  '27':
    target: ventisette settimane
    english: twenty-seven weeks
  '28':
    target: ventotto settimane
    english: twenty-eight weeks
  '29':
    target: ventinove settimane
    english: twenty-nine weeks
  '30':
    target: trenta settimane
    english: thirty weeks
  '31':
    target: trentuno settimane
    english: thirty-one weeks
  '32':
    target: trentadue settimane
    english: thirty-two weeks
  '33':
    target: trentatré settimane
    english: thirty-three weeks
  '34':
    target: trentaquattro settimane
    english: thirty-four weeks
  '35':
    target: trentacinque settimane
    english: thirty-five weeks
  '36':
    target: trentasei settimane
    english: thirty-six weeks
  '37':
    target: trentasette settimane
    english: thirty-seven weeks
  '38':
    target: trentotto settimane
    english: thirty-eight weeks
  '39':
    target: trentanove settimane
    english: thirty-nine weeks
  '40':
    target: quaranta settimane
    english: forty weeks
  '41':
    target: quarantuno settimane
    english: forty-one weeks
  '42':
    target: quarantadue settimane
    english: forty-two weeks
