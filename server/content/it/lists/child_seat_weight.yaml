label: Weight
picker: stepper
default: '15'
items:
  '3':
    target: tre chili
    english: three kilos
  '4':
    target: quattro chili
    english: four kilos
  '5':
    target: cinque chili
    english: five kilos
  '6':
    target: sei chili
    english: six kilos
  '7':
    target: sette chili
    english: seven kilos
  '8':
    target: otto chili
    english: eight kilos
  '9':
    target: nove chili
    english: nine kilos
  '10':
    target: dieci chili
    english: ten kilos
  '11':
    target: undici chili
    english: eleven kilos
  '12':
    target: dodici chili
    english: twelve kilos
  '13':
    target: tredici chili
    english: thirteen kilos
  '14':
    target: quattordici chili
    english: fourteen kilos
  '15':
    target: quindici chili
    english: fifteen kilos
  '16':
    target: sedici chili
    english: sixteen kilos
  '17':
    target: diciassette chili
    english: seventeen kilos
  '18':
    target: diciotto chili
    english: eighteen kilos
  '19':
    target: diciannove chili
    english: nineteen kilos
  '20':
    target: venti chili
    english: twenty kilos
  '21':
    target: ventuno chili
    english: twenty-one kilos
  '22':
    target: ventidue chili
    english: twenty-two kilos
  '23':
    target: ventitré chili
    english: twenty-three kilos
  '24':
    target: ventiquattro chili
    english: twenty-four kilos
  '25':
    target: venticinque chili
    english: twenty-five kilos
  '26':
    target: ventisei chili
    english: twenty-six kilos
  '27':
    target: ventisette chili
    english: twenty-seven kilos
  '28':
    target: ventotto chili
    english: twenty-eight kilos
  '29':
    target: ventinove chili
    english: twenty-nine kilos
  '30':
    target: trenta chili
    english: thirty kilos
  '31':
    target: trentuno chili
    english: thirty-one kilos
  '32':
    target: trentadue chili
    english: thirty-two kilos
  '33':
    target: trentatré chili
    english: thirty-three kilos
  '34':
    target: trentaquattro chili
    english: thirty-four kilos
  '35':
    target: trentacinque chili
    english: thirty-five kilos
  '36':
    target: trentasei chili
    english: thirty-six kilos
