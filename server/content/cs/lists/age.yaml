label: Age
picker: stepper
default: '30'
items:
  '12':
    target: dvanáct let
    english: '12'
  '13':
    target: třináct let
    english: '13'
  '14':
    target: čtrnáct let
    english: '14'
  '15':
    target: patnáct let
    english: '15'
  '16':
    target: šestnáct let
    english: '16'
  '17':
    target: sedmnáct let
    english: '17'
  '18':
    target: osmnáct let
    english: '18'
  '19':
    target: devatenáct let
    english: '19'
  '20':
    target: dvacet let
    english: '20'
  '21':
    target: dvacet jedna let
    english: '21'
  '22':
    target: dvacet dva let
    english: '22'
  '23':
    target: dvacet tři let
    english: '23'
  '24':
    target: dvacet čtyři let
    english: '24'
  '25':
    target: dvacet pět let
    english: '25'
  '26':
    target: dvacet šest let
    english: '26'
  '27':
    target: dvacet sedm let
    english: '27'
  '28':
    target: dvacet osm let
    english: '28'
  '29':
    target: dvacet devět let
    english: '29'
  '30':
    target: třicet let
    english: '30'
  '31':
    target: třicet jedna let
    english: '31'
  '32':
    target: třicet dva let
    english: '32'
  '33':
    target: třicet tři let
    english: '33'
  '34':
    target: třicet čtyři let
    english: '34'
  '35':
    target: třicet pět let
    english: '35'
  '36':
    target: třicet šest let
    english: '36'
  '37':
    target: třicet sedm let
    english: '37'
  '38':
    target: třicet osm let
    english: '38'
  '39':
    target: třicet devět let
    english: '39'
  '40':
    target: čtyřicet let
    english: '40'
  '41':
    target: čtyřicet jedna let
    english: '41'
  '42':
    target: čtyřicet dva let
    english: '42'
  '43':
    target: čtyřicet tři let
    english: '43'
  '44':
    target: čtyřicet čtyři let
    english: '44'
  '45':
    target: čtyřicet pět let
    english: '45'
  '46':
    target: čtyřicet šest let
    english: '46'
  '47':
    target: čtyřicet sedm let
    english: '47'
  '48':
    target: čtyřicet osm let
    english: '48'
  '49':
    target: čtyřicet devět let
    english: '49'
  '50':
    target: padesát let
    english: '50'
  '51':
    target: padesát jedna let
    english: '51'
  '52':
    target: padesát dva let
    english: '52'
  '53':
    target: padesát tři let
    english: '53'
  '54':
    target: padesát čtyři let
    english: '54'
  '55':
    target: padesát pět let
    english: '55'
  '56':
    target: padesát šest let
    english: '56'
  '57':
    target: padesát sedm let
    english: '57'
  '58':
    target: padesát osm let
    english: '58'
  '59':
    target: padesát devět let
    english: '59'
  '60':
    target: šedesát let
    english: '60'
  '61':
    target: šedesát jedna let
    english: '61'
  '62':
    target: šedesát dva let
    english: '62'
  '63':
    target: šedesát tři let
    english: '63'
  '64':
    target: šedesát čtyři let
    english: '64'
  '65':
    target: šedesát pět let
    english: '65'
  '66':
    target: šedesát šest let
    english: '66'
  '67':
    target: šedesát sedm let
    english: '67'
  '68':
    target: šedesát osm let
    english: '68'
  '69':
    target: šedesát devět let
    english: '69'
  '70':
    target: sedmdesát let
    english: '70'
  '71':
    target: sedmdesát jedna let
    english: '71'
  '72':
    target: sedmdesát dva let
    english: '72'
  '73':
    target: sedmdesát tři let
    english: '73'
  '74':
    target: sedmdesát čtyři let
    english: '74'
  '75':
    target: sedmdesát pět let
    english: '75'
  '76':
    target: sedmdesát šest let
    english: '76'
  '77':
    target: sedmdesát sedm let
    english: '77'
  '78':
    target: sedmdesát osm let
    english: '78'
  '79':
    target: sedmdesát devět let
    english: '79'
  '80':
    target: osmdesát let
    english: '80'
  '81':
    target: osmdesát jedna let
    english: '81'
  '82':
    target: osmdesát dva let
    english: '82'
  '83':
    target: osmdesát tři let
    english: '83'
  '84':
    target: osmdesát čtyři let
    english: '84'
  '85':
    target: osmdesát pět let
    english: '85'
  '86':
    target: osmdesát šest let
    english: '86'
  '87':
    target: osmdesát sedm let
    english: '87'
  '88':
    target: osmdesát osm let
    english: '88'
  '89':
    target: osmdesát devět let
    english: '89'
  '90':
    target: devadesát let
    english: '90'
  '91':
    target: devadesát jedna let
    english: '91'
  '92':
    target: devadesát dva let
    english: '92'
  '93':
    target: devadesát tři let
    english: '93'
  '94':
    target: devadesát čtyři let
    english: '94'
  '95':
    target: devadesát pět let
    english: '95'
  '96':
    target: devadesát šest let
    english: '96'
  '97':
    target: devadesát sedm let
    english: '97'
  '98':
    target: devadesát osm let
    english: '98'
  '99':
    target: devadesát devět let
    english: '99'
