label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: un bagage
    pronunciation: an bah-gahzh
    english: one bag
  '2':
    target: deux bagages
    pronunciation: duh bah-gahzh
    english: two bags
  '3':
    target: trois bagages
    pronunciation: trwah bah-gahzh
    english: three bags
  '4':
    target: quatre bagages
    pronunciation: kahtr bah-gahzh
    english: four bags
  '5':
    target: cinq bagages
    pronunciation: sank bah-gahzh
    english: five bags
  '6':
    target: six bagages
    pronunciation: see bah-gahzh
    english: six bags
  '7':
    target: sept bagages
    pronunciation: seht bah-gahzh
    english: seven bags
  '8':
    target: huit bagages
    pronunciation: wee bah-gahzh
    english: eight bags
  '9':
    target: neuf bagages
    pronunciation: nuhf bah-gahzh
    english: nine bags
  '10':
    target: dix bagages
    pronunciation: dee bah-gahzh
    english: ten bags
  '11':
    target: onze bagages
    pronunciation: ohnz bah-gahzh
    english: eleven bags
  '12':
    target: douze bagages
    pronunciation: dooz bah-gahzh
    english: twelve bags
