label: European size
picker: stepper
default: '40'
items:
  '20':
    target: vingt
    pronunciation: van
    english: '20'
  '21':
    target: vingt et un
    pronunciation: van tay an
    english: '21'
  '22':
    target: vingt-deux
    pronunciation: vant-duh
    english: '22'
  '23':
    target: vingt-trois
    pronunciation: vant-trwah
    english: '23'
  '24':
    target: vingt-quatre
    pronunciation: vant-kahtr
    english: '24'
  '25':
    target: vingt-cinq
    pronunciation: vant-sank
    english: '25'
  '26':
    target: vingt-six
    pronunciation: vant-sees
    english: '26'
  '27':
    target: vingt-sept
    pronunciation: vant-seht
    english: '27'
  '28':
    target: vingt-huit
    pronunciation: vant-weet
    english: '28'
  '29':
    target: vingt-neuf
    pronunciation: vant-nuhf
    english: '29'
  '30':
    target: trente
    pronunciation: trahnt
    english: '30'
  '31':
    target: trente et un
    pronunciation: trahnt ay an
    english: '31'
  '32':
    target: trente-deux
    pronunciation: trahnt-duh
    english: '32'
  '33':
    target: trente-trois
    pronunciation: trahnt-trwah
    english: '33'
  '34':
    target: trente-quatre
    pronunciation: trahnt-kahtr
    english: '34'
  '35':
    target: trente-cinq
    pronunciation: trahnt-sank
    english: '35'
  '36':
    target: trente-six
    pronunciation: trahnt-sees
    english: '36'
  '37':
    target: trente-sept
    pronunciation: trahnt-seht
    english: '37'
  '38':
    target: trente-huit
    pronunciation: trahnt-weet
    english: '38'
  '39':
    target: trente-neuf
    pronunciation: trahnt-nuhf
    english: '39'
  '40':
    target: quarante
    pronunciation: kah-rahnt
    english: '40'
  '41':
    target: quarante et un
    pronunciation: kah-rahnt ay an
    english: '41'
  '42':
    target: quarante-deux
    pronunciation: kah-rahnt-duh
    english: '42'
  '43':
    target: quarante-trois
    pronunciation: kah-rahnt-trwah
    english: '43'
  '44':
    target: quarante-quatre
    pronunciation: kah-rahnt-kahtr
    english: '44'
  '45':
    target: quarante-cinq
    pronunciation: kah-rahnt-sank
    english: '45'
  '46':
    target: quarante-six
    pronunciation: kah-rahnt-sees
    english: '46'
  '47':
    target: quarante-sept
    pronunciation: kah-rahnt-seht
    english: '47'
  '48':
    target: quarante-huit
    pronunciation: kah-rahnt-weet
    english: '48'
  '49':
    target: quarante-neuf
    pronunciation: kah-rahnt-nuhf
    english: '49'
