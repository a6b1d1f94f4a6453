label: Weight
picker: stepper
default: '15'
items:
  '3':
    target: três quilos
    english: three kilos
  '4':
    target: quatro quilos
    english: four kilos
  '5':
    target: cinco quilos
    english: five kilos
  '6':
    target: seis quilos
    english: six kilos
  '7':
    target: sete quilos
    english: seven kilos
  '8':
    target: oito quilos
    english: eight kilos
  '9':
    target: nove quilos
    english: nine kilos
  '10':
    target: dez quilos
    english: ten kilos
  '11':
    target: onze quilos
    english: eleven kilos
  '12':
    target: doze quilos
    english: twelve kilos
  '13':
    target: treze quilos
    english: thirteen kilos
  '14':
    target: catorze quilos
    english: fourteen kilos
  '15':
    target: quinze quilos
    english: fifteen kilos
  '16':
    target: dezasseis quilos
    english: sixteen kilos
  '17':
    target: dezassete quilos
    english: seventeen kilos
  '18':
    target: dezoito quilos
    english: eighteen kilos
  '19':
    target: dezanove quilos
    english: nineteen kilos
  '20':
    target: vinte quilos
    english: twenty kilos
  '21':
    target: vinte e um quilos
    english: twenty-one kilos
  '22':
    target: vinte e dois quilos
    english: twenty-two kilos
  '23':
    target: vinte e três quilos
    english: twenty-three kilos
  '24':
    target: vinte e quatro quilos
    english: twenty-four kilos
  '25':
    target: vinte e cinco quilos
    english: twenty-five kilos
  '26':
    target: vinte e seis quilos
    english: twenty-six kilos
  '27':
    target: vinte e sete quilos
    english: twenty-seven kilos
  '28':
    target: vinte e oito quilos
    english: twenty-eight kilos
  '29':
    target: vinte e nove quilos
    english: twenty-nine kilos
  '30':
    target: trinta quilos
    english: thirty kilos
  '31':
    target: trinta e um quilos
    english: thirty-one kilos
  '32':
    target: trinta e dois quilos
    english: thirty-two kilos
  '33':
    target: trinta e três quilos
    english: thirty-three kilos
  '34':
    target: trinta e quatro quilos
    english: thirty-four kilos
  '35':
    target: trinta e cinco quilos
    english: thirty-five kilos
  '36':
    target: trinta e seis quilos
    english: thirty-six kilos
  '37':
    target: trinta e sete quilos
    english: thirty-seven kilos
  '38':
    target: trinta e oito quilos
    english: thirty-eight kilos
  '39':
    target: trinta e nove quilos
    english: thirty-nine kilos
  '40':
    target: quarenta quilos
    english: forty kilos
  '41':
    target: quarenta e um quilos
    english: forty-one kilos
  '42':
    target: quarenta e dois quilos
    english: forty-two kilos
  '43':
    target: quarenta e três quilos
    english: forty-three kilos
  '44':
    target: quarenta e quatro quilos
    english: forty-four kilos
  '45':
    target: quarenta e cinco quilos
    english: forty-five kilos
  '46':
    target: quarenta e seis quilos
    english: forty-six kilos
  '47':
    target: quarenta e sete quilos
    english: forty-seven kilos
  '48':
    target: quarenta e oito quilos
    english: forty-eight kilos
  '49':
    target: quarenta e nove quilos
    english: forty-nine kilos
  '50':
    target: cinquenta quilos
    english: fifty kilos
  '51':
    target: cinquenta e um quilos
    english: fifty-one kilos
  '52':
    target: cinquenta e dois quilos
    english: fifty-two kilos
  '53':
    target: cinquenta e três quilos
    english: fifty-three kilos
  '54':
    target: cinquenta e quatro quilos
    english: fifty-four kilos
  '55':
    target: cinquenta e cinco quilos
    english: fifty-five kilos
  '56':
    target: cinquenta e seis quilos
    english: fifty-six kilos
  '57':
    target: cinquenta e sete quilos
    english: fifty-seven kilos
  '58':
    target: cinquenta e oito quilos
    english: fifty-eight kilos
  '59':
    target: cinquenta e nove quilos
    english: fifty-nine kilos
  '60':
    target: sessenta quilos
    english: sixty kilos
