label: Months
picker: stepper
default: '6'
items:
  '1':
    target: un mes
    english: one month
  '2':
    target: dos meses
    english: two months
  '3':
    target: tres meses
    english: three months
  '4':
    target: cuatro meses
    english: four months
  '5':
    target: cinco meses
    english: five months
  '6':
    target: seis meses
    english: six months
  '7':
    target: siete meses
    english: seven months
  '8':
    target: ocho meses
    english: eight months
  '9':
    target: nueve meses
    english: nine months
  '10':
    target: diez meses
    english: ten months
  '11':
    target: once meses
    english: eleven months
  '12':
    target: doce meses
    english: twelve months
  '13':
    target: trece meses
    english: 13 months
  '14':
    target: catorce meses
    english: 14 months
  '15':
    target: quince meses
    english: 15 months
  '16':
    target: dieciséis meses
    english: 16 months
  '17':
    target: diecisiete meses
    english: 17 months
  '18':
    target: dieciocho meses
    english: 18 months
  '19':
    target: diecinueve meses
    english: 19 months
  '20':
    target: veinte meses
    english: 20 months
  '21':
    target: veintiún meses
    english: 21 months
  '22':
    target: veintidós meses
    english: 22 months
  '23':
    target: veintitrés meses
    english: 23 months
