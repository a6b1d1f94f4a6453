label: Francs
picker: stepper
default: '20'
items:
  '1':
    target: un franco
    english: one franc
  '2':
    target: due franchi
    english: two francs
  '3':
    target: tre franchi
    english: three francs
  '4':
    target: quattro franchi
    english: four francs
  '5':
    target: cinque franchi
    english: five francs
  '6':
    target: sei franchi
    english: six francs
  '7':
    target: sette franchi
    english: seven francs
  '8':
    target: otto franchi
    english: eight francs
  '9':
    target: nove franchi
    english: nine francs
  '10':
    target: dieci franchi
    english: ten francs
  '11':
    target: undici franchi
    english: eleven francs
  '12':
    target: dodici franchi
    english: twelve francs
  '13':
    target: tredici franchi
    english: thirteen francs
  '14':
    target: quattordici franchi
    english: fourteen francs
  '15':
    target: quindici franchi
    english: fifteen francs
  '16':
    target: sedici franchi
    english: sixteen francs
  '17':
    target: diciassette franchi
    english: seventeen francs
  '18':
    target: diciotto franchi
    english: eighteen francs
  '19':
    target: diciannove franchi
    english: nineteen francs
  '20':
    target: venti franchi
    english: twenty francs
  '25':
    target: venticinque franchi
    english: twenty-five francs
  '30':
    target: trenta franchi
    english: thirty francs
  '35':
    target: trentacinque franchi
    english: thirty-five francs
  '40':
    target: quaranta franchi
    english: forty francs
  '45':
    target: quarantacinque franchi
    english: forty-five francs
  '50':
    target: cinquanta franchi
    english: fifty francs
  '60':
    target: sessanta franchi
    english: sixty francs
  '70':
    target: settanta franchi
    english: seventy francs
  '80':
    target: ottanta franchi
    english: eighty francs
  '90':
    target: novanta franchi
    english: ninety francs
  '100':
    target: cento franchi
    english: one hundred francs
  '150':
    target: centocinquanta franchi
    english: one hundred and fifty francs
  '200':
    target: duecento franchi
    english: two hundred francs
  '300':
    target: trecento franchi
    english: three hundred francs
  '400':
    target: quattrocento franchi
    english: four hundred francs
  '500':
    target: cinquecento franchi
    english: five hundred francs
  '600':
    target: seicento franchi
    english: six hundred francs
  '800':
    target: ottocento franchi
    english: eight hundred francs
  '1000':
    target: mille franchi
    english: one thousand francs
  '2000':
    target: duemila franchi
    english: two thousand francs
  '3000':
    target: tremila franchi
    english: three thousand francs
  '5000':
    target: cinquemila franchi
    english: five thousand francs
