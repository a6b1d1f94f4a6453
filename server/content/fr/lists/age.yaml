label: Age
picker: stepper
default: '30'
items:
  '12':
    target: douze ans
    pronunciation: dooz ahn
    english: '12'
  '13':
    target: treize ans
    pronunciation: trehz ahn
    english: '13'
  '14':
    target: quatorze ans
    pronunciation: kah-torz ahn
    english: '14'
  '15':
    target: quinze ans
    pronunciation: kanz ahn
    english: '15'
  '16':
    target: seize ans
    pronunciation: sehz ahn
    english: '16'
  '17':
    target: dix-sept ans
    pronunciation: dee-seht ahn
    english: '17'
  '18':
    target: dix-huit ans
    pronunciation: deez-weet ahn
    english: '18'
  '19':
    target: dix-neuf ans
    pronunciation: deez-nuh vahn
    english: '19'
  '20':
    target: vingt ans
    pronunciation: van tahn
    english: '20'
  '21':
    target: vingt et un ans
    pronunciation: van tay an nahn
    english: '21'
  '22':
    target: vingt-deux ans
    pronunciation: vant-duh zahn
    english: '22'
  '23':
    target: vingt-trois ans
    pronunciation: vant-trwah zahn
    english: '23'
  '24':
    target: vingt-quatre ans
    pronunciation: vant-kahtr ahn
    english: '24'
  '25':
    target: vingt-cinq ans
    pronunciation: vant-sank ahn
    english: '25'
  '26':
    target: vingt-six ans
    pronunciation: vant-see zahn
    english: '26'
  '27':
    target: vingt-sept ans
    pronunciation: vant-seht ahn
    english: '27'
  '28':
    target: vingt-huit ans
    pronunciation: vant-weet ahn
    english: '28'
  '29':
    target: vingt-neuf ans
    pronunciation: vant-nuh vahn
    english: '29'
  '30':
    target: trente ans
    pronunciation: trahnt ahn
    english: '30'
  '31':
    target: trente et un ans
    pronunciation: trahnt ay an nahn
    english: '31'
  '32':
    target: trente-deux ans
    pronunciation: trahnt-duh zahn
    english: '32'
  '33':
    target: trente-trois ans
    pronunciation: trahnt-trwah zahn
    english: '33'
  '34':
    target: trente-quatre ans
    pronunciation: trahnt-kahtr ahn
    english: '34'
  '35':
    target: trente-cinq ans
    pronunciation: trahnt-sank ahn
    english: '35'
  '36':
    target: trente-six ans
    pronunciation: trahnt-see zahn
    english: '36'
  '37':
    target: trente-sept ans
    pronunciation: trahnt-seht ahn
    english: '37'
  '38':
    target: trente-huit ans
    pronunciation: trahnt-weet ahn
    english: '38'
  '39':
    target: trente-neuf ans
    pronunciation: trahnt-nuh vahn
    english: '39'
  '40':
    target: quarante ans
    pronunciation: kah-rahnt ahn
    english: '40'
  '41':
    target: quarante et un ans
    pronunciation: kah-rahnt ay an nahn
    english: '41'
  '42':
    target: quarante-deux ans
    pronunciation: kah-rahnt-duh zahn
    english: '42'
  '43':
    target: quarante-trois ans
    pronunciation: kah-rahnt-trwah zahn
    english: '43'
  '44':
    target: quarante-quatre ans
    pronunciation: kah-rahnt-kahtr ahn
    english: '44'
  '45':
    target: quarante-cinq ans
    pronunciation: kah-rahnt-sank ahn
    english: '45'
  '46':
    target: quarante-six ans
    pronunciation: kah-rahnt-see zahn
    english: '46'
  '47':
    target: quarante-sept ans
    pronunciation: kah-rahnt-seht ahn
    english: '47'
  '48':
    target: quarante-huit ans
    pronunciation: kah-rahnt-weet ahn
    english: '48'
  '49':
    target: quarante-neuf ans
    pronunciation: kah-rahnt-nuh vahn
    english: '49'
  '50':
    target: cinquante ans
    pronunciation: san-kahnt ahn
    english: '50'
  '51':
    target: cinquante et un ans
    pronunciation: san-kahnt ay an nahn
    english: '51'
  '52':
    target: cinquante-deux ans
    pronunciation: san-kahnt-duh zahn
    english: '52'
  '53':
    target: cinquante-trois ans
    pronunciation: san-kahnt-trwah zahn
    english: '53'
  '54':
    target: cinquante-quatre ans
    pronunciation: san-kahnt-kahtr ahn
    english: '54'
  '55':
    target: cinquante-cinq ans
    pronunciation: san-kahnt-sank ahn
    english: '55'
  '56':
    target: cinquante-six ans
    pronunciation: san-kahnt-see zahn
    english: '56'
  '57':
    target: cinquante-sept ans
    pronunciation: san-kahnt-seht ahn
    english: '57'
  '58':
    target: cinquante-huit ans
    pronunciation: san-kahnt-weet ahn
    english: '58'
  '59':
    target: cinquante-neuf ans
    pronunciation: san-kahnt-nuh vahn
    english: '59'
  '60':
    target: soixante ans
    pronunciation: swah-sahnt ahn
    english: '60'
  '61':
    target: soixante et un ans
    pronunciation: swah-sahnt ay an nahn
    english: '61'
  '62':
    target: soixante-deux ans
    pronunciation: swah-sahnt-duh zahn
    english: '62'
  '63':
    target: soixante-trois ans
    pronunciation: swah-sahnt-trwah zahn
    english: '63'
  '64':
    target: soixante-quatre ans
    pronunciation: swah-sahnt-kahtr ahn
    english: '64'
  '65':
    target: soixante-cinq ans
    pronunciation: swah-sahnt-sank ahn
    english: '65'
  '66':
    target: soixante-six ans
    pronunciation: swah-sahnt-see zahn
    english: '66'
  '67':
    target: soixante-sept ans
    pronunciation: swah-sahnt-seht ahn
    english: '67'
  '68':
    target: soixante-huit ans
    pronunciation: swah-sahnt-weet ahn
    english: '68'
  '69':
    target: soixante-neuf ans
    pronunciation: swah-sahnt-nuh vahn
    english: '69'
  '70':
    target: soixante-dix ans
    pronunciation: swah-sahnt-dee zahn
    english: '70'
  '71':
    target: soixante et onze ans
    pronunciation: swah-sahnt ay ohnz ahn
    english: '71'
  '72':
    target: soixante-douze ans
    pronunciation: swah-sahnt-dooz ahn
    english: '72'
  '73':
    target: soixante-treize ans
    pronunciation: swah-sahnt-trehz ahn
    english: '73'
  '74':
    target: soixante-quatorze ans
    pronunciation: swah-sahnt-kah-torz ahn
    english: '74'
  '75':
    target: soixante-quinze ans
    pronunciation: swah-sahnt-kanz ahn
    english: '75'
  '76':
    target: soixante-seize ans
    pronunciation: swah-sahnt-sehz ahn
    english: '76'
  '77':
    target: soixante-dix-sept ans
    pronunciation: swah-sahnt-dee-seht ahn
    english: '77'
  '78':
    target: soixante-dix-huit ans
    pronunciation: swah-sahnt-deez-weet ahn
    english: '78'
  '79':
    target: soixante-dix-neuf ans
    pronunciation: swah-sahnt-deez-nuh vahn
    english: '79'
  '80':
    target: quatre-vingts ans
    pronunciation: kah-truh-van zahn
    english: '80'
  '81':
    target: quatre-vingt-un ans
    pronunciation: kah-truh-van-an nahn
    english: '81'
  '82':
    target: quatre-vingt-deux ans
    pronunciation: kah-truh-van-duh zahn
    english: '82'
  '83':
    target: quatre-vingt-trois ans
    pronunciation: kah-truh-van-trwah zahn
    english: '83'
  '84':
    target: quatre-vingt-quatre ans
    pronunciation: kah-truh-van-kahtr ahn
    english: '84'
  '85':
    target: quatre-vingt-cinq ans
    pronunciation: kah-truh-van-sank ahn
    english: '85'
  '86':
    target: quatre-vingt-six ans
    pronunciation: kah-truh-van-see zahn
    english: '86'
  '87':
    target: quatre-vingt-sept ans
    pronunciation: kah-truh-van-seht ahn
    english: '87'
  '88':
    target: quatre-vingt-huit ans
    pronunciation: kah-truh-van-weet ahn
    english: '88'
  '89':
    target: quatre-vingt-neuf ans
    pronunciation: kah-truh-van-nuh vahn
    english: '89'
  '90':
    target: quatre-vingt-dix ans
    pronunciation: kah-truh-van-dee zahn
    english: '90'
  '91':
    target: quatre-vingt-onze ans
    pronunciation: kah-truh-van-ohnz ahn
    english: '91'
  '92':
    target: quatre-vingt-douze ans
    pronunciation: kah-truh-van-dooz ahn
    english: '92'
  '93':
    target: quatre-vingt-treize ans
    pronunciation: kah-truh-van-trehz ahn
    english: '93'
  '94':
    target: quatre-vingt-quatorze ans
    pronunciation: kah-truh-van-kah-torz ahn
    english: '94'
  '95':
    target: quatre-vingt-quinze ans
    pronunciation: kah-truh-van-kanz ahn
    english: '95'
  '96':
    target: quatre-vingt-seize ans
    pronunciation: kah-truh-van-sehz ahn
    english: '96'
  '97':
    target: quatre-vingt-dix-sept ans
    pronunciation: kah-truh-van-dee-seht ahn
    english: '97'
  '98':
    target: quatre-vingt-dix-huit ans
    pronunciation: kah-truh-van-deez-weet ahn
    english: '98'
  '99':
    target: quatre-vingt-dix-neuf ans
    pronunciation: kah-truh-van-deez-nuh vahn
    english: '99'
