label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: quatre semaines
    pronunciation: kahtr suh-mehn
    english: 4 weeks
  '5':
    target: cinq semaines
    pronunciation: sank suh-mehn
    english: 5 weeks
  '6':
    target: six semaines
    pronunciation: see suh-mehn
    english: 6 weeks
  '7':
    target: sept semaines
    pronunciation: seht suh-mehn
    english: 7 weeks
  '8':
    target: huit semaines
    pronunciation: wee suh-mehn
    english: 8 weeks
  '9':
    target: neuf semaines
    pronunciation: nuhf suh-mehn
    english: 9 weeks
  '10':
    target: dix semaines
    pronunciation: dee suh-mehn
    english: 10 weeks
  '11':
    target: onze semaines
    pronunciation: ohnz suh-mehn
    english: 11 weeks
  '12':
    target: douze semaines
    pronunciation: dooz suh-mehn
    english: 12 weeks
  '13':
    target: treize semaines
    pronunciation: trehz suh-mehn
    english: 13 weeks
  '14':
    target: quatorze semaines
    pronunciation: kah-torz suh-mehn
    english: 14 weeks
  '15':
    target: quinze semaines
    pronunciation: kanz suh-mehn
    english: 15 weeks
  '16':
    target: seize semaines
    pronunciation: sehz suh-mehn
    english: 16 weeks
  '17':
    target: dix-sept semaines
    pronunciation: dee-seht suh-mehn
    english: 17 weeks
  '18':
    target: dix-huit semaines
    pronunciation: deez-wee suh-mehn
    english: 18 weeks
  '19':
    target: dix-neuf semaines
    pronunciation: deez-nuhf suh-mehn
    english: 19 weeks
  '20':
    target: vingt semaines
    pronunciation: van suh-mehn
    english: 20 weeks
  '21':
    target: vingt et une semaines
    pronunciation: van tay ewn suh-mehn
    english: 21 weeks
  '22':
    target: vingt-deux semaines
    pronunciation: vant-duh suh-mehn
    english: 22 weeks
  '23':
    target: vingt-trois semaines
    pronunciation: vant-trwah suh-mehn
    english: 23 weeks
  '24':
    target: vingt-quatre semaines
    pronunciation: vant-kahtr suh-mehn
    english: 24 weeks
  '25':
    target: vingt-cinq semaines
    pronunciation: vant-sank suh-mehn
    english: 25 weeks
  '26':
    target: vingt-six semaines
    pronunciation: vant-see suh-mehn
    english: 26 weeks
  '27':
    target: vingt-sept semaines
    pronunciation: vant-seht suh-mehn
    english: 27 weeks
  '28':
    target: vingt-huit semaines
    pronunciation: vant-wee suh-mehn
    english: 28 weeks
  '29':
    target: vingt-neuf semaines
    pronunciation: vant-nuhf suh-mehn
    english: 29 weeks
  '30':
    target: trente semaines
    pronunciation: trahnt suh-mehn
    english: 30 weeks
  '31':
    target: trente et une semaines
    pronunciation: trahnt ay ewn suh-mehn
    english: 31 weeks
  '32':
    target: trente-deux semaines
    pronunciation: trahnt-duh suh-mehn
    english: 32 weeks
  '33':
    target: trente-trois semaines
    pronunciation: trahnt-trwah suh-mehn
    english: 33 weeks
  '34':
    target: trente-quatre semaines
    pronunciation: trahnt-kahtr suh-mehn
    english: 34 weeks
  '35':
    target: trente-cinq semaines
    pronunciation: trahnt-sank suh-mehn
    english: 35 weeks
  '36':
    target: trente-six semaines
    pronunciation: trahnt-see suh-mehn
    english: 36 weeks
  '37':
    target: trente-sept semaines
    pronunciation: trahnt-seht suh-mehn
    english: 37 weeks
  '38':
    target: trente-huit semaines
    pronunciation: trahnt-wee suh-mehn
    english: 38 weeks
  '39':
    target: trente-neuf semaines
    pronunciation: trahnt-nuhf suh-mehn
    english: 39 weeks
  '40':
    target: quarante semaines
    pronunciation: kah-rahnt suh-mehn
    english: 40 weeks
  '41':
    target: quarante et une semaines
    pronunciation: kah-rahnt ay ewn suh-mehn
    english: 41 weeks
  '42':
    target: quarante-deux semaines
    pronunciation: kah-rahnt-duh suh-mehn
    english: 42 weeks
