label: Francs
picker: stepper
default: '20'
items:
  '2':
    target: deux francs
    pronunciation: duh frahn
    english: 2 francs
  '3':
    target: trois francs
    pronunciation: trwah frahn
    english: 3 francs
  '4':
    target: quatre francs
    pronunciation: kahtr frahn
    english: 4 francs
  '5':
    target: cinq francs
    pronunciation: sank frahn
    english: 5 francs
  '6':
    target: six francs
    pronunciation: see frahn
    english: 6 francs
  '7':
    target: sept francs
    pronunciation: seht frahn
    english: 7 francs
  '8':
    target: huit francs
    pronunciation: wee frahn
    english: 8 francs
  '9':
    target: neuf francs
    pronunciation: nuhf frahn
    english: 9 francs
  '10':
    target: dix francs
    pronunciation: dee frahn
    english: 10 francs
  '12':
    target: douze francs
    pronunciation: dooz frahn
    english: 12 francs
  '15':
    target: quinze francs
    pronunciation: kanz frahn
    english: 15 francs
  '20':
    target: vingt francs
    pronunciation: van frahn
    english: 20 francs
  '25':
    target: vingt-cinq francs
    pronunciation: vant-sank frahn
    english: 25 francs
  '30':
    target: trente francs
    pronunciation: trahnt frahn
    english: 30 francs
  '35':
    target: trente-cinq francs
    pronunciation: trahnt-sank frahn
    english: 35 francs
  '40':
    target: quarante francs
    pronunciation: kah-rahnt frahn
    english: 40 francs
  '45':
    target: quarante-cinq francs
    pronunciation: kah-rahnt-sank frahn
    english: 45 francs
  '50':
    target: cinquante francs
    pronunciation: san-kahnt frahn
    english: 50 francs
  '60':
    target: soixante francs
    pronunciation: swah-sahnt frahn
    english: 60 francs
  '70':
    target: septante francs
    pronunciation: sehp-tahnt frahn
    english: 70 francs
  '80':
    target: quatre-vingts francs
    pronunciation: kah-truh-van frahn
    english: 80 francs
  '90':
    target: nonante francs
    pronunciation: noh-nahnt frahn
    english: 90 francs
  '100':
    target: cent francs
    pronunciation: sahn frahn
    english: 100 francs
  '150':
    target: cent cinquante francs
    pronunciation: sahn san-kahnt frahn
    english: 150 francs
  '200':
    target: deux cents francs
    pronunciation: duh sahn frahn
    english: 200 francs
  '250':
    target: deux cent cinquante francs
    pronunciation: duh sahn san-kahnt frahn
    english: 250 francs
  '300':
    target: trois cents francs
    pronunciation: trwah sahn frahn
    english: 300 francs
  '400':
    target: quatre cents francs
    pronunciation: kah-truh sahn frahn
    english: 400 francs
  '500':
    target: cinq cents francs
    pronunciation: san sahn frahn
    english: 500 francs
  '800':
    target: huit cents francs
    pronunciation: wee sahn frahn
    english: 800 francs
  '1000':
    target: mille francs
    pronunciation: meel frahn
    english: 1000 francs
  '1500':
    target: mille cinq cents francs
    pronunciation: meel san sahn frahn
    english: 1500 francs
  '2000':
    target: deux mille francs
    pronunciation: duh meel frahn
    english: 2000 francs
