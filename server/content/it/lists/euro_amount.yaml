label: Euros
picker: stepper
default: '20'
items:
  '1':
    target: un euro
    english: one euro
  '2':
    target: due euro
    english: two euros
  '3':
    target: tre euro
    english: three euros
  '4':
    target: quattro euro
    english: four euros
  '5':
    target: cinque euro
    english: five euros
  '6':
    target: sei euro
    english: six euros
  '7':
    target: sette euro
    english: seven euros
  '8':
    target: otto euro
    english: eight euros
  '9':
    target: nove euro
    english: nine euros
  '10':
    target: dieci euro
    english: ten euros
  '11':
    target: undici euro
    english: eleven euros
  '12':
    target: dodici euro
    english: twelve euros
  '13':
    target: tredici euro
    english: thirteen euros
  '14':
    target: quattordici euro
    english: fourteen euros
  '15':
    target: quindici euro
    english: fifteen euros
  '16':
    target: sedici euro
    english: sixteen euros
  '17':
    target: diciassette euro
    english: seventeen euros
  '18':
    target: diciotto euro
    english: eighteen euros
  '19':
    target: diciannove euro
    english: nineteen euros
  '20':
    target: venti euro
    english: twenty euros
  '25':
    target: venticinque euro
    english: twenty-five euros
  '30':
    target: trenta euro
    english: thirty euros
  '35':
    target: trentacinque euro
    english: thirty-five euros
  '40':
    target: quaranta euro
    english: forty euros
  '45':
    target: quarantacinque euro
    english: forty-five euros
  '50':
    target: cinquanta euro
    english: fifty euros
  '60':
    target: sessanta euro
    english: sixty euros
  '70':
    target: settanta euro
    english: seventy euros
  '80':
    target: ottanta euro
    english: eighty euros
  '90':
    target: novanta euro
    english: ninety euros
  '100':
    target: cento euro
    english: one hundred euros
  '150':
    target: centocinquanta euro
    english: one hundred and fifty euros
  '200':
    target: duecento euro
    english: two hundred euros
  '300':
    target: trecento euro
    english: three hundred euros
  '400':
    target: quattrocento euro
    english: four hundred euros
  '500':
    target: cinquecento euro
    english: five hundred euros
  '600':
    target: seicento euro
    english: six hundred euros
  '800':
    target: ottocento euro
    english: eight hundred euros
  '1000':
    target: mille euro
    english: one thousand euros
  '2000':
    target: duemila euro
    english: two thousand euros
  '3000':
    target: tremila euro
    english: three thousand euros
  '5000':
    target: cinquemila euro
    english: five thousand euros
