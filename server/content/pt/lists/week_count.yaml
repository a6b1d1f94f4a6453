label: Weeks
picker: stepper
default: '12'
items:
  '1':
    target: uma semana
    english: one week
  '2':
    target: duas semanas
    english: two weeks
  '3':
    target: três semanas
    english: three weeks
  '4':
    target: quatro semanas
    english: four weeks
  '5':
    target: cinco semanas
    english: five weeks
  '6':
    target: seis semanas
    english: six weeks
  '7':
    target: sete semanas
    english: seven weeks
  '8':
    target: oito semanas
    english: eight weeks
  '9':
    target: nove semanas
    english: nine weeks
  '10':
    target: dez semanas
    english: ten weeks
  '11':
    target: onze semanas
    english: eleven weeks
  '12':
    target: doze semanas
    english: twelve weeks
  '13':
    target: treze semanas
    english: thirteen weeks
  '14':
    target: catorze semanas
    english: fourteen weeks
  '15':
    target: quinze semanas
    english: fifteen weeks
  '16':
    target: dezasseis semanas
    english: sixteen weeks
  '17':
    target: dezassete semanas
    english: seventeen weeks
  '18':
    target: dezoito semanas
    english: eighteen weeks
  '19':
    target: dezanove semanas
    english: nineteen weeks
  '20':
    target: vinte semanas
    english: twenty weeks
  '21':
    target: vinte e uma semanas
    english: twenty-one weeks
  '22':
    target: vinte e duas semanas
    english: twenty-two weeks
  '23':
    target: vinte e três semanas
    english: twenty-three weeks
  '24':
    target: vinte e quatro semanas
    english: twenty-four weeks
  '25':
    target: vinte e cinco semanas
    english: twenty-five weeks
  '26':
    target: vinte e seis semanas
    english: twenty-six weeks
  '27':
    target: vinte e sete semanas
    english: twenty-seven weeks
  '28':
    target: vinte e oito semanas
    english: twenty-eight weeks
  '29':
    target: vinte e nove semanas
    english: twenty-nine weeks
  '30':
    target: trinta semanas
    english: thirty weeks
  '31':
    target: trinta e uma semanas
    english: thirty-one weeks
  '32':
    target: trinta e duas semanas
    english: thirty-two weeks
  '33':
    target: trinta e três semanas
    english: thirty-three weeks
  '34':
    target: trinta e quatro semanas
    english: thirty-four weeks
  '35':
    target: trinta e cinco semanas
    english: thirty-five weeks
  '36':
    target: trinta e seis semanas
    english: thirty-six weeks
  '37':
    target: trinta e sete semanas
    english: thirty-seven weeks
  '38':
    target: trinta e oito semanas
    english: thirty-eight weeks
  '39':
    target: trinta e nove semanas
    english: thirty-nine weeks
  '40':
    target: quarenta semanas
    english: forty weeks
  '41':
    target: quarenta e uma semanas
    english: forty-one weeks
  '42':
    target: quarenta e duas semanas
    english: forty-two weeks
