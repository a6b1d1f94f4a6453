label: Euros
picker: stepper
default: '20'
items:
  '1':
    target: um euro
    english: one euro
  '2':
    target: dois euros
    english: two euros
  '3':
    target: três euros
    english: three euros
  '4':
    target: quatro euros
    english: four euros
  '5':
    target: cinco euros
    english: five euros
  '6':
    target: seis euros
    english: six euros
  '7':
    target: sete euros
    english: seven euros
  '8':
    target: oito euros
    english: eight euros
  '9':
    target: nove euros
    english: nine euros
  '10':
    target: dez euros
    english: ten euros
  '11':
    target: onze euros
    english: eleven euros
  '12':
    target: doze euros
    english: twelve euros
  '13':
    target: treze euros
    english: thirteen euros
  '14':
    target: catorze euros
    english: fourteen euros
  '15':
    target: quinze euros
    english: fifteen euros
  '16':
    target: dezasseis euros
    english: sixteen euros
  '17':
    target: dezassete euros
    english: seventeen euros
  '18':
    target: dezoito euros
    english: eighteen euros
  '19':
    target: dezanove euros
    english: nineteen euros
  '20':
    target: vinte euros
    english: twenty euros
  '25':
    target: vinte e cinco euros
    english: twenty-five euros
  '30':
    target: trinta euros
    english: thirty euros
  '35':
    target: trinta e cinco euros
    english: thirty-five euros
  '40':
    target: quarenta euros
    english: forty euros
  '45':
    target: quarenta e cinco euros
    english: forty-five euros
  '50':
    target: cinquenta euros
    english: fifty euros
  '60':
    target: sessenta euros
    english: sixty euros
  '70':
    target: setenta euros
    english: seventy euros
  '80':
    target: oitenta euros
    english: eighty euros
  '90':
    target: noventa euros
    english: ninety euros
  '100':
    target: cem euros
    english: one hundred euros
  '150':
    target: cento e cinquenta euros
    english: one hundred and fifty euros
  '200':
    target: duzentos euros
    english: two hundred euros
  '250':
    target: duzentos e cinquenta euros
    english: two hundred and fifty euros
  '300':
    target: trezentos euros
    english: three hundred euros
  '400':
    target: quatrocentos euros
    english: four hundred euros
  '500':
    target: quinhentos euros
    english: five hundred euros
  '600':
    target: seiscentos euros
    english: six hundred euros
  '800':
    target: oitocentos euros
    english: eight hundred euros
  '1000':
    target: mil euros
    english: one thousand euros
  '1500':
    target: mil e quinhentos euros
    english: one thousand five hundred euros
  '2000':
    target: dois mil euros
    english: two thousand euros
