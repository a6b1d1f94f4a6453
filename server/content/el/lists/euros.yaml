label: Amount
picker: stepper
default: '20'
items:
  '1':
    target: ένα ευρώ
    english: one euro
  '2':
    target: δύο ευρώ
    english: two euros
  '3':
    target: τρία ευρώ
    english: three euros
  '4':
    target: τέσσερα ευρώ
    english: four euros
  '5':
    target: πέντε ευρώ
    english: five euros
  '6':
    target: έξι ευρώ
    english: six euros
  '7':
    target: εφτά ευρώ
    english: seven euros
  '8':
    target: οχτώ ευρώ
    english: eight euros
  '9':
    target: εννιά ευρώ
    english: nine euros
  '10':
    target: δέκα ευρώ
    english: ten euros
  '11':
    target: έντεκα ευρώ
    english: eleven euros
  '12':
    target: δώδεκα ευρώ
    english: twelve euros
  '13':
    target: δεκατρία ευρώ
    english: thirteen euros
  '14':
    target: δεκατέσσερα ευρώ
    english: fourteen euros
  '15':
    target: δεκαπέντε ευρώ
    english: fifteen euros
  '16':
    target: δεκαέξι ευρώ
    english: sixteen euros
  '17':
    target: δεκαεφτά ευρώ
    english: seventeen euros
  '18':
    target: δεκαοχτώ ευρώ
    english: eighteen euros
  '19':
    target: δεκαεννιά ευρώ
    english: nineteen euros
  '20':
    target: είκοσι ευρώ
    english: twenty euros
  '25':
    target: είκοσι πέντε ευρώ
    english: twenty-five euros
  '30':
    target: τριάντα ευρώ
    english: thirty euros
  '35':
    target: τριάντα πέντε ευρώ
    english: thirty-five euros
  '40':
    target: σαράντα ευρώ
    english: forty euros
  '45':
    target: σαράντα πέντε ευρώ
    english: forty-five euros
  '50':
    target: πενήντα ευρώ
    english: fifty euros
  '55':
    target: πενήντα πέντε ευρώ
    english: fifty-five euros
  '60':
    target: εξήντα ευρώ
    english: sixty euros
  '65':
    target: εξήντα πέντε ευρώ
    english: sixty-five euros
  '70':
    target: εβδομήντα ευρώ
    english: seventy euros
  '75':
    target: εβδομήντα πέντε ευρώ
    english: seventy-five euros
  '80':
    target: ογδόντα ευρώ
    english: eighty euros
  '85':
    target: ογδόντα πέντε ευρώ
    english: eighty-five euros
  '90':
    target: ενενήντα ευρώ
    english: ninety euros
  '95':
    target: ενενήντα πέντε ευρώ
    english: ninety-five euros
  '100':
    target: εκατό ευρώ
    english: 100 euros
  '150':
    target: εκατόν πενήντα ευρώ
    english: 150 euros
  '200':
    target: διακόσια ευρώ
    english: 200 euros
  '300':
    target: τριακόσια ευρώ
    english: 300 euros
  '400':
    target: τετρακόσια ευρώ
    english: 400 euros
  '500':
    target: πεντακόσια ευρώ
    english: 500 euros
  '600':
    target: εξακόσια ευρώ
    english: 600 euros
  '700':
    target: εφτακόσια ευρώ
    english: 700 euros
  '800':
    target: οχτακόσια ευρώ
    english: 800 euros
  '900':
    target: εννιακόσια ευρώ
    english: 900 euros
  '1000':
    target: χίλια ευρώ
    english: 1,000 euros
  '2000':
    target: δύο χιλιάδες ευρώ
    english: 2,000 euros
  '3000':
    target: τρεις χιλιάδες ευρώ
    english: 3,000 euros
  '5000':
    target: πέντε χιλιάδες ευρώ
    english: 5,000 euros
