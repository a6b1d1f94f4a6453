label: Weight
picker: stepper
default: '15'
items:
  '3':
    target: drei Kilo
    english: three kilos
  '4':
    target: vier Kilo
    english: four kilos
  '5':
    target: fünf Kilo
    english: five kilos
  '6':
    target: sechs Kilo
    english: six kilos
  '7':
    target: sieben Kilo
    english: seven kilos
  '8':
    target: acht Kilo
    english: eight kilos
  '9':
    target: neun Kilo
    english: nine kilos
  '10':
    target: zehn Kilo
    english: ten kilos
  '11':
    target: elf Kilo
    english: eleven kilos
  '12':
    target: zwölf Kilo
    english: twelve kilos
  '13':
    target: dreizehn Kilo
    english: thirteen kilos
  '14':
    target: vierzehn Kilo
    english: fourteen kilos
  '15':
    target: fünfzehn Kilo
    english: fifteen kilos
  '16':
    target: sechzehn Kilo
    english: sixteen kilos
  '17':
    target: siebzehn Kilo
    english: seventeen kilos
  '18':
    target: achtzehn Kilo
    english: eighteen kilos
  '19':
    target: neunzehn Kilo
    english: nineteen kilos
  '20':
    target: zwanzig Kilo
    english: twenty kilos
  '21':
    target: einundzwanzig Kilo
    english: twenty-one kilos
  '22':
    target: zweiundzwanzig Kilo
    english: twenty-two kilos
  '23':
    target: dreiundzwanzig Kilo
    english: twenty-three kilos
  '24':
    target: vierundzwanzig Kilo
    english: twenty-four kilos
  '25':
    target: fünfundzwanzig Kilo
    english: twenty-five kilos
  '26':
    target: sechsundzwanzig Kilo
    english: twenty-six kilos
  '27':
    target: siebenundzwanzig Kilo
    english: twenty-seven kilos
  '28':
    target: achtundzwanzig Kilo
    english: twenty-eight kilos
  '29':
    target: neunundzwanzig Kilo
    english: twenty-nine kilos
  '30':
    target: dreißig Kilo
    english: thirty kilos
  '31':
    target: einunddreißig Kilo
    english: thirty-one kilos
  '32':
    target: zweiunddreißig Kilo
    english: thirty-two kilos
  '33':
    target: dreiunddreißig Kilo
    english: thirty-three kilos
  '34':
    target: vierunddreißig Kilo
    english: thirty-four kilos
  '35':
    target: fünfunddreißig Kilo
    english: thirty-five kilos
  '36':
    target: sechsunddreißig Kilo
    english: thirty-six kilos
  '37':
    target: siebenunddreißig Kilo
    english: thirty-seven kilos
  '38':
    target: achtunddreißig Kilo
    english: thirty-eight kilos
  '39':
    target: neununddreißig Kilo
    english: thirty-nine kilos
  '40':
    target: vierzig Kilo
    english: forty kilos
  '41':
    target: einundvierzig Kilo
    english: forty-one kilos
  '42':
    target: zweiundvierzig Kilo
    english: forty-two kilos
  '43':
    target: dreiundvierzig Kilo
    english: forty-three kilos
  '44':
    target: vierundvierzig Kilo
    english: forty-four kilos
  '45':
    target: fünfundvierzig Kilo
    english: forty-five kilos
  '46':
    target: sechsundvierzig Kilo
    english: forty-six kilos
  '47':
    target: siebenundvierzig Kilo
    english: forty-seven kilos
  '48':
    target: achtundvierzig Kilo
    english: forty-eight kilos
  '49':
    target: neunundvierzig Kilo
    english: forty-nine kilos
  '50':
    target: fünfzig Kilo
    english: fifty kilos
  '51':
    target: einundfünfzig Kilo
    english: fifty-one kilos
  '52':
    target: zweiundfünfzig Kilo
    english: fifty-two kilos
  '53':
    target: dreiundfünfzig Kilo
    english: fifty-three kilos
  '54':
    target: vierundfünfzig Kilo
    english: fifty-four kilos
  '55':
    target: fünfundfünfzig Kilo
    english: fifty-five kilos
  '56':
    target: sechsundfünfzig Kilo
    english: fifty-six kilos
  '57':
    target: siebenundfünfzig Kilo
    english: fifty-seven kilos
  '58':
    target: achtundfünfzig Kilo
    english: fifty-eight kilos
  '59':
    target: neunundfünfzig Kilo
    english: fifty-nine kilos
  '60':
    target: sechzig Kilo
    english: sixty kilos
