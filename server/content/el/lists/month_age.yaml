label: Months
picker: stepper
default: '6'
items:
  '1':
    target: ενός μηνός
    english: one month
  '2':
    target: δύο μηνών
    english: two months
  '3':
    target: τριών μηνών
    english: three months
  '4':
    target: τεσσάρων μηνών
    english: four months
  '5':
    target: πέντε μηνών
    english: five months
  '6':
    target: έξι μηνών
    english: six months
  '7':
    target: εφτά μηνών
    english: seven months
  '8':
    target: οχτώ μηνών
    english: eight months
  '9':
    target: εννιά μηνών
    english: nine months
  '10':
    target: δέκα μηνών
    english: ten months
  '11':
    target: έντεκα μηνών
    english: eleven months
  '12':
    target: δώδεκα μηνών
    english: twelve months
  '13':
    target: δεκατριών μηνών
    english: thirteen months
  '14':
    target: δεκατεσσάρων μηνών
    english: fourteen months
  '15':
    target: δεκαπέντε μηνών
    english: fifteen months
  '16':
    target: δεκαέξι μηνών
    english: sixteen months
  '17':
    target: δεκαεφτά μηνών
    english: seventeen months
  '18':
    target: δεκαοχτώ μηνών
    english: eighteen months
  '19':
    target: δεκαεννιά μηνών
    english: nineteen months
  '20':
    target: είκοσι μηνών
    english: twenty months
  '21':
    target: είκοσι ενός μηνών
    english: twenty-one months
  '22':
    target: είκοσι δύο μηνών
    english: twenty-two months
  '23':
    target: είκοσι τριών μηνών
    english: twenty-three months
  '24':
    target: είκοσι τεσσάρων μηνών
    english: twenty-four months
