label: Age
picker: stepper
default: '30'
items:
  '14':
    target: veertien
    english: '14'
  '15':
    target: vijftien
    english: '15'
  '16':
    target: zestien
    english: '16'
  '17':
    target: zeventien
    english: '17'
  '18':
    target: achttien
    english: '18'
  '19':
    target: negentien
    english: '19'
  '20':
    target: twintig
    english: '20'
  '21':
    target: eenentwintig
    english: '21'
  '22':
    target: tweeëntwintig
    english: '22'
  '23':
    target: drieëntwintig
    english: '23'
  '24':
    target: vierentwintig
    english: '24'
  '25':
    target: vijfentwintig
    english: '25'
  '26':
    target: zesentwintig
    english: '26'
  '27':
    target: zevenentwintig
    english: '27'
  '28':
    target: achtentwintig
    english: '28'
  '29':
    target: negenentwintig
    english: '29'
  '30':
    target: dertig
    english: '30'
  '31':
    target: eenendertig
    english: '31'
  '32':
    target: tweeëndertig
    english: '32'
  '33':
    target: drieëndertig
    english: '33'
  '34':
    target: vierendertig
    english: '34'
  '35':
    target: vijfendertig
    english: '35'
  '36':
    target: zesendertig
    english: '36'
  '37':
    target: zevenendertig
    english: '37'
  '38':
    target: achtendertig
    english: '38'
  '39':
    target: negenendertig
    english: '39'
  '40':
    target: veertig
    english: '40'
  '41':
    target: eenenveertig
    english: '41'
  '42':
    target: tweeënveertig
    english: '42'
  '43':
    target: drieënveertig
    english: '43'
  '44':
    target: vierenveertig
    english: '44'
  '45':
    target: vijfenveertig
    english: '45'
  '46':
    target: zesenveertig
    english: '46'
  '47':
    target: zevenenveertig
    english: '47'
  '48':
    target: achtenveertig
    english: '48'
  '49':
    target: negenenveertig
    english: '49'
  '50':
    target: vijftig
    english: '50'
  '51':
    target: eenenvijftig
    english: '51'
  '52':
    target: tweeënvijftig
    english: '52'
  '53':
    target: drieënvijftig
    english: '53'
  '54':
    target: vierenvijftig
    english: '54'
  '55':
    target: vijfenvijftig
    english: '55'
  '56':
    target: zesenvijftig
    english: '56'
  '57':
    target: zevenenvijftig
    english: '57'
  '58':
    target: achtenvijftig
    english: '58'
  '59':
    target: negenenvijftig
    english: '59'
  '60':
    target: zestig
    english: '60'
  '61':
    target: eenenzestig
    english: '61'
  '62':
    target: tweeënzestig
    english: '62'
  '63':
    target: drieënzestig
    english: '63'
  '64':
    target: vierenzestig
    english: '64'
  '65':
    target: vijfenzestig
    english: '65'
  '66':
    target: zesenzestig
    english: '66'
  '67':
    target: zevenenzestig
    english: '67'
  '68':
    target: achtenzestig
    english: '68'
  '69':
    target: negenenzestig
    english: '69'
  '70':
    target: zeventig
    english: '70'
  '71':
    target: eenenzeventig
    english: '71'
  '72':
    target: tweeënzeventig
    english: '72'
  '73':
    target: drieënzeventig
    english: '73'
  '74':
    target: vierenzeventig
    english: '74'
  '75':
    target: vijfenzeventig
    english: '75'
  '76':
    target: zesenzeventig
    english: '76'
  '77':
    target: zevenenzeventig
    english: '77'
  '78':
    target: achtenzeventig
    english: '78'
  '79':
    target: negenenzeventig
    english: '79'
  '80':
    target: tachtig
    english: '80'
  '81':
    target: eenentachtig
    english: '81'
  '82':
    target: tweeëntachtig
    english: '82'
  '83':
    target: drieëntachtig
    english: '83'
  '84':
    target: vierentachtig
    english: '84'
  '85':
    target: vijfentachtig
    english: '85'
  '86':
    target: zesentachtig
    english: '86'
  '87':
    target: zevenentachtig
    english: '87'
  '88':
    target: achtentachtig
    english: '88'
  '89':
    target: negenentachtig
    english: '89'
  '90':
    target: negentig
    english: '90'
  '91':
    target: eenennegentig
    english: '91'
  '92':
    target: tweeënnegentig
    english: '92'
  '93':
    target: drieënnegentig
    english: '93'
  '94':
    target: vierennegentig
    english: '94'
  '95':
    target: vijfennegentig
    english: '95'
  '96':
    target: zesennegentig
    english: '96'
  '97':
    target: zevenennegentig
    english: '97'
  '98':
    target: achtennegentig
    english: '98'
  '99':
    target: negenennegentig
    english: '99'
