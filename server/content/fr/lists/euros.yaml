label: Euros
picker: stepper
default: '20'
items:
  '2':
    target: deux euros
    pronunciation: duh zuh-roh
    english: 2 euros
  '3':
    target: trois euros
    pronunciation: trwah zuh-roh
    english: 3 euros
  '4':
    target: quatre euros
    pronunciation: kahtr uh-roh
    english: 4 euros
  '5':
    target: cinq euros
    pronunciation: sank uh-roh
    english: 5 euros
  '6':
    target: six euros
    pronunciation: see zuh-roh
    english: 6 euros
  '7':
    target: sept euros
    pronunciation: seht uh-roh
    english: 7 euros
  '8':
    target: huit euros
    pronunciation: weet uh-roh
    english: 8 euros
  '9':
    target: neuf euros
    pronunciation: nuhf uh-roh
    english: 9 euros
  '10':
    target: dix euros
    pronunciation: dee zuh-roh
    english: 10 euros
  '12':
    target: douze euros
    pronunciation: dooz uh-roh
    english: 12 euros
  '15':
    target: quinze euros
    pronunciation: kanz uh-roh
    english: 15 euros
  '20':
    target: vingt euros
    pronunciation: van tuh-roh
    english: 20 euros
  '25':
    target: vingt-cinq euros
    pronunciation: vant-sank uh-roh
    english: 25 euros
  '30':
    target: trente euros
    pronunciation: trahnt uh-roh
    english: 30 euros
  '35':
    target: trente-cinq euros
    pronunciation: trahnt-sank uh-roh
    english: 35 euros
  '40':
    target: quarante euros
    pronunciation: kah-rahnt uh-roh
    english: 40 euros
  '45':
    target: quarante-cinq euros
    pronunciation: kah-rahnt-sank uh-roh
    english: 45 euros
  '50':
    target: cinquante euros
    pronunciation: san-kahnt uh-roh
    english: 50 euros
  '60':
    target: soixante euros
    pronunciation: swah-sahnt uh-roh
    english: 60 euros
  '70':
    target: soixante-dix euros
    pronunciation: swah-sahnt-dee zuh-roh
    english: 70 euros
  '80':
    target: quatre-vingts euros
    pronunciation: kah-truh-van zuh-roh
    english: 80 euros
  '90':
    target: quatre-vingt-dix euros
    pronunciation: kah-truh-van-dee zuh-roh
    english: 90 euros
  '100':
    target: cent euros
    pronunciation: sahn tuh-roh
    english: 100 euros
  '150':
    target: cent cinquante euros
    pronunciation: sahn san-kahnt uh-roh
    english: 150 euros
  '200':
    target: deux cents euros
    pronunciation: duh sahn zuh-roh
    english: 200 euros
  '250':
    target: deux cent cinquante euros
    pronunciation: duh sahn san-kahnt uh-roh
    english: 250 euros
  '300':
    target: trois cents euros
    pronunciation: trwah sahn zuh-roh
    english: 300 euros
  '400':
    target: quatre cents euros
    pronunciation: kah-truh sahn zuh-roh
    english: 400 euros
  '500':
    target: cinq cents euros
    pronunciation: san sahn zuh-roh
    english: 500 euros
  '800':
    target: huit cents euros
    pronunciation: wee sahn zuh-roh
    english: 800 euros
  '1000':
    target: mille euros
    pronunciation: meel uh-roh
    english: 1000 euros
  '1500':
    target: mille cinq cents euros
    pronunciation: meel san sahn zuh-roh
    english: 1500 euros
  '2000':
    target: deux mille euros
    pronunciation: duh meel uh-roh
    english: 2000 euros
