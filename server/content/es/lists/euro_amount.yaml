label: Amount
picker: stepper
default: '20'
items:
  '1':
    target: un euro
    english: one euro
  '2':
    target: dos euros
    english: two euros
  '3':
    target: tres euros
    english: three euros
  '4':
    target: cuatro euros
    english: four euros
  '5':
    target: cinco euros
    english: five euros
  '6':
    target: seis euros
    english: six euros
  '7':
    target: siete euros
    english: seven euros
  '8':
    target: ocho euros
    english: eight euros
  '9':
    target: nueve euros
    english: nine euros
  '10':
    target: diez euros
    english: ten euros
  '11':
    target: once euros
    english: eleven euros
  '12':
    target: doce euros
    english: twelve euros
  '13':
    target: trece euros
    english: 13 euros
  '14':
    target: catorce euros
    english: 14 euros
  '15':
    target: quince euros
    english: 15 euros
  '16':
    target: dieciséis euros
    english: 16 euros
  '17':
    target: diecisiete euros
    english: 17 euros
  '18':
    target: dieciocho euros
    english: 18 euros
  '19':
    target: diecinueve euros
    english: 19 euros
  '20':
    target: veinte euros
    english: 20 euros
  '25':
    target: veinticinco euros
    english: 25 euros
  '30':
    target: treinta euros
    english: 30 euros
  '35':
    target: treinta y cinco euros
    english: 35 euros
  '40':
    target: cuarenta euros
    english: 40 euros
  '45':
    target: cuarenta y cinco euros
    english: 45 euros
  '50':
    target: cincuenta euros
    english: 50 euros
  '55':
    target: cincuenta y cinco euros
    english: 55 euros
  '60':
    target: sesenta euros
    english: 60 euros
  '65':
    target: sesenta y cinco euros
    english: 65 euros
  '70':
    target: setenta euros
    english: 70 euros
  '75':
    target: setenta y cinco euros
    english: 75 euros
  '80':
    target: ochenta euros
    english: 80 euros
  '85':
    target: ochenta y cinco euros
    english: 85 euros
  '90':
    target: noventa euros
    english: 90 euros
  '95':
    target: noventa y cinco euros
    english: 95 euros
  '100':
    target: cien euros
    english: 100 euros
  '150':
    target: ciento cincuenta euros
    english: 150 euros
  '200':
    target: doscientos euros
    english: 200 euros
  '250':
    target: doscientos cincuenta euros
    english: 250 euros
  '300':
    target: trescientos euros
    english: 300 euros
  '350':
    target: trescientos cincuenta euros
    english: 350 euros
  '400':
    target: cuatrocientos euros
    english: 400 euros
  '450':
    target: cuatrocientos cincuenta euros
    english: 450 euros
  '500':
    target: quinientos euros
    english: 500 euros
  '600':
    target: seiscientos euros
    english: 600 euros
  '700':
    target: setecientos euros
    english: 700 euros
  '800':
    target: ochocientos euros
    english: 800 euros
  '900':
    target: novecientos euros
    english: 900 euros
  '1000':
    target: mil euros
    english: 1000 euros
  '1500':
    target: mil quinientos euros
    english: 1500 euros
  '2000':
    target: dos mil euros
    english: 2000 euros
